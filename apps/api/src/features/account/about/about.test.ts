import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { getAbout } from './about.service';

const server = await startSuiteServer({
  environment: { OPERATOR_IDENTITY: 'Leaf & Root GmbH, Markt 1, Leipzig' },
});

async function fetchPrivacyPage() {
  return (await fetch(`${server.apiUrl}/privacy?language=de`)).text();
}

test.each([
  ["the operator's identity", 'Leaf &amp; Root GmbH, Markt 1, Leipzig'],
  ["the operator's e-mail address", server.context.settings.CONTACT_EMAIL],
  ['a legal basis', 'Art. 6 Abs. 1 lit. b DSGVO'],
  ['a link to the deletion page', 'href="/delete-account?language=de"'],
])('the privacy page contains %s', async (_name, expected) => {
  expect(await fetchPrivacyPage()).toContain(expected);
});

test("without OPERATOR_IDENTITY, the notice names PUBLIC_URL's host", () => {
  const settings = { PUBLIC_URL: 'https://garden.example:8443', CONTACT_EMAIL: 'a@b.example' };

  const [controllerSection] = getAbout({ settings }, 'en').privacyNotice;

  expect(controllerSection.paragraphs[0]).toBe('The controller of your data is: garden.example');
});
