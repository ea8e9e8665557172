import { randomBytes } from 'node:crypto';
import { Hono } from 'hono';
import { createContext, type Dependencies } from '../src/context.js';
import { hashPassword } from '../src/modules/auth/passwords.js';
import { createCompany } from '../src/modules/invites/create-company.js';
import { DEMO_PASSWORD, demoLogins } from './demo/logins.js';
import { insertCompany, insertUser } from './factories/organization.js';

const COMPANY_NAME = 'Juniper Kitchens';

function createEmailDomain(): string {
  return `${randomBytes(3).toString('hex')}.example`;
}

/** An empty company's admin has joined. An invited company is what `company:create` leaves: a mailed invite. */
export function createNewCompanyRoutes(dependencies: Dependencies): Hono {
  const { database } = dependencies;
  return new Hono()
    .post('/empty-companies', async (c) => {
      const emailDomain = createEmailDomain();
      const company = await insertCompany(database, { name: COMPANY_NAME });
      await insertUser(database, company, {
        role: 'admin',
        displayName: 'Alex Rivera',
        email: `${demoLogins.admin}@${emailDomain}`,
        passwordHash: await hashPassword(DEMO_PASSWORD),
      });
      return c.json({ emailDomain });
    })
    .post('/invited-companies', async (c) => {
      const emailDomain = createEmailDomain();
      await createCompany(createContext(dependencies), {
        name: COMPANY_NAME,
        adminEmail: `${demoLogins.admin}@${emailDomain}`,
        timeZone: 'America/Chicago',
      });
      return c.json({ emailDomain });
    });
}
