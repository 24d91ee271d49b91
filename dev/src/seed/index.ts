import type { InviteRole, PlotInput } from '@plotside/contract';
import { createServer } from '@plotside/server/app';
import type { Database } from '@plotside/server/database/connection';
import type { ServerDependencies } from '@plotside/server/dependencies';
import { testLogins } from '../test-logins';
import { insertAccount, type AccountOptions } from '../testing/accounts';
import type { ApiClient } from '../testing/api-client';
import { seedCooperativeFarmer, seedIndependentFarmer, seedSecondFarmer } from './conversations';
import { SeedConversation } from './seed-conversation';

async function seedDatabase(database: Database, apiUrl: string): Promise<void> {
  const createAccount = (role: InviteRole, options: AccountOptions) =>
    insertAccount(database, apiUrl, role, options);
  const pairAccounts = (farmer: ApiClient, advisor: ApiClient) => (plot: PlotInput) =>
    new SeedConversation(database, farmer, advisor).createPlot(plot);

  const { cooperativeId } = await createAccount('admin', testLogins.admin);
  const technician = await createAccount('technician', { ...testLogins.technician, cooperativeId });
  const expert = await createAccount('expert', testLogins.expert);
  const farmer = await createAccount('farmer', { ...testLogins.farmer, advisor: technician });
  const secondFarmer = await createAccount('farmer', {
    name: 'Second Demo Farmer',
    contact: 'second@example.com',
    advisor: technician,
  });
  const independentFarmer = await createAccount('farmer', testLogins.independent);

  await Promise.all([
    seedCooperativeFarmer(pairAccounts(farmer, technician)),
    seedSecondFarmer(pairAccounts(secondFarmer, technician)),
    seedIndependentFarmer(pairAccounts(independentFarmer, expert)),
  ]);
}

/** Fills a database that has no users, through a temporary server, so that the data obeys every rule. */
export async function seedEmptyDatabase(dependencies: ServerDependencies): Promise<void> {
  const server = await createServer(dependencies);
  const { database } = server.context;
  const existingUser = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!existingUser) await seedDatabase(database, await server.listen('127.0.0.1', 0));
  await server.close();
}
