// The operator's command: npm run set-role -- EMAIL moderator|member
import { userSchema } from '@plotling/contract';
import { z } from 'zod';
import { connectDatabase } from './database/data-source';
import { UserEntity } from './features/account/users/user.entity';
import { StartupError } from './settings';

const argumentsSchema = z.tuple([z.string().trim().toLowerCase(), userSchema.shape.role]);

async function setRole(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError('Usage: npm run set-role -- EMAIL moderator|member');
  }
  if (!process.env.DATABASE_URL) throw new StartupError('DATABASE_URL is required but not set.');

  const [email, role] = parsedArguments.data;
  const dataSource = await connectDatabase(process.env.DATABASE_URL);
  const { affected } = await dataSource.manager
    .update(UserEntity, { email }, { role })
    .finally(() => dataSource.destroy());
  if (!affected) throw new StartupError(`No account has the address ${email}: sign in once first.`);
  console.log(`${email} is now a ${role}.`);
}

await setRole().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
