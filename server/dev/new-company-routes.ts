import { randomBytes } from 'node:crypto';
import { Hono } from 'hono';
import type { Dependencies } from '../src/context.js';
import { hashPassword } from '../src/modules/auth/passwords.js';
import { DEMO_PASSWORD, demoLogins } from './demo/logins.js';
import { insertCompany, insertUser } from './factories/organization.js';

export function createNewCompanyRoutes({ database }: Dependencies): Hono {
  return new Hono().post('/empty-companies', async (c) => {
    const emailDomain = `${randomBytes(3).toString('hex')}.example`;
    const company = await insertCompany(database, { name: 'Juniper Kitchens' });
    await insertUser(database, company, {
      role: 'admin',
      displayName: 'Alex Rivera',
      email: `${demoLogins.admin}@${emailDomain}`,
      passwordHash: await hashPassword(DEMO_PASSWORD),
    });
    return c.json({ emailDomain });
  });
}
