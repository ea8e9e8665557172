import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig, StartupError } from '../config.js';
import { createContext } from '../context.js';
import { connectToDatabase } from '../db/client.js';
import { getDatabaseError } from '../db/constraint-errors.js';
import { createDependencies } from '../dependencies.js';
import { emailSchema, nameSchema, timeZoneSchema } from '../http/schemas.js';
import { createCompany } from '../modules/invites/create-company.js';
import { INVITE_LIFETIME_DAYS } from '../modules/invites/links.js';
import { runCommand } from './run-command.js';

const USAGE =
  'Usage: npm run company:create -- --name "Harbor Table" --admin-email alex@example.com --time-zone America/New_York';
const UNDEFINED_TABLE = '42P01';

const argumentsSchema = z.object({
  name: nameSchema,
  'admin-email': emailSchema,
  'time-zone': timeZoneSchema,
});

function parseArguments() {
  const text = { type: 'string' } as const;
  try {
    const { values } = parseArgs({
      options: { name: text, 'admin-email': text, 'time-zone': text },
    });
    const {
      name,
      'admin-email': adminEmail,
      'time-zone': timeZone,
    } = argumentsSchema.parse(values);
    return { name, adminEmail, timeZone };
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new StartupError(`${problem}\n${USAGE}`);
  }
}

await runCommand(async () => {
  const company = parseArguments();
  const config = parseConfig(process.env);
  await (await connectToDatabase(config.DATABASE_URL)).end();

  const dependencies = createDependencies(config);
  try {
    const { isNew, inviteUrl } = await createCompany(createContext(dependencies), company);
    console.log(
      isNew ? `Created ${company.name}.` : `${company.name} already exists; renewed its invite.`,
    );
    console.log(
      `Invite link for ${company.adminEmail}, valid for ${INVITE_LIFETIME_DAYS} days:\n${inviteUrl}`,
    );
  } catch (error) {
    if (getDatabaseError(error)?.code !== UNDEFINED_TABLE) throw error;
    throw new StartupError('The database has no tables. Run `npm run db:migrate` first.');
  } finally {
    await dependencies.database.$client.end();
  }
});
