import { languageSchema } from '@plotling/contract';
import { z } from 'zod';
import { checkLanguage, listAppLanguages } from './check-language';

const parsedArguments = z.array(languageSchema).safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error(z.prettifyError(parsedArguments.error));
  process.exit(2);
}

const languages = parsedArguments.data.length > 0 ? parsedArguments.data : listAppLanguages();
const errors = languages.flatMap(checkLanguage);

for (const error of errors) console.error(error);
console.log(`${errors.length} errors in ${languages.join(', ')}`);
process.exitCode = errors.length > 0 ? 1 : 0;
