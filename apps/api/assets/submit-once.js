/* global document */
// A code works once, so a second tap while the first reply is pending would report it as expired.
// The button is enabled again later, because the browser may cancel the navigation.
const RESUBMIT_DELAY_MS = 5000;

document.addEventListener('submit', ({ target: form }) => {
  const button = form.querySelector('button');
  button.disabled = true;
  setTimeout(() => (button.disabled = false), RESUBMIT_DELAY_MS);
});
