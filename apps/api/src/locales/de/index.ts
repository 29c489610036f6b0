export { default as accountDeletion } from './account-deletion.json' with { type: 'json' };
export { default as assistant } from './assistant.json' with { type: 'json' };
export { default as care } from './care.json' with { type: 'json' };
export { default as gardenPage } from './garden-page.json' with { type: 'json' };
export { default as holiday } from './holiday.json' with { type: 'json' };
export { default as privacy } from './privacy.json' with { type: 'json' };
export { default as signIn } from './sign-in.json' with { type: 'json' };
export { default as studio } from './studio.json' with { type: 'json' };
