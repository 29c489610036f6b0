import { API_PORT, STAND_IN_PORT } from './ports';
import { signInByEmail } from './sign-in-client';

const email = process.argv[2];
if (!email) {
  console.error('Usage: npm run -s dev:token -- EMAIL (while `npm run dev` is running)');
  process.exit(2);
}

const stackUrls = {
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  standInUrl: `http://127.0.0.1:${STAND_IN_PORT}`,
};
const session = await signInByEmail(stackUrls, email);
console.log(session.token);
