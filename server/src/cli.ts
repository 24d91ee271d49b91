import { idSchema, languages, limits, userNameSchema, type Language } from '@plotside/contract';
import { InvalidArgumentError, Option, program } from 'commander';
import type { z } from 'zod';
import { assertDeliverable } from './auth/code-delivery';
import { parseContact } from './auth/contacts';
import { readConfig } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { issueInvite } from './invites/service';
import { createLogger, describeError } from './logger';
import { createOtpSender } from './providers/otp-sender';
import { changeContact, removeAdmin, removeExpert } from './users/operator';

interface InviteOptions {
  language: Language;
}

async function runTransaction<Result>(
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const logger = createLogger('error');
  const pool = createPool(readConfig(process.env).settings.databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
    return await createDatabase(pool).transaction().execute(callback);
  } finally {
    await pool.end();
  }
}

/** Refuses a contact to which the server could never send a one-time code. */
function parseReachableContact(input: string): string {
  const config = readConfig(process.env);
  const contact = parseContact(input);
  assertDeliverable({ settings: config.settings, otpSender: createOtpSender(config) }, contact);
  return contact.address;
}

function createArgumentParser(schema: z.ZodType<string>, expectation: string) {
  return (input: string): string => {
    const { data } = schema.safeParse(input);
    if (data === undefined) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return data;
  };
}

async function sendInvite(
  cooperativeId: string | null,
  input: string,
  { language }: InviteOptions,
) {
  const contact = parseReachableContact(input);
  const role = cooperativeId ? 'admin' : 'expert';
  const { code, expiresAt } = await runTransaction((transaction) =>
    issueInvite(transaction, {
      role,
      contact,
      language,
      cooperativeId,
      technicianId: null,
      inviterId: null,
    }),
  );
  console.log(
    `Invite code ${code} is valid until ${expiresAt}. The server sends it to ${contact}.`,
  );
}

const languageOption = new Option('--language <code>', 'the language of the invitation')
  .choices(languages)
  .default('en');

program
  .name('npm run operator --')
  .description("Operator commands. They read the server's settings.");

program
  .command('create-cooperative')
  .description('create a cooperative and print its id')
  .argument(
    '<name>',
    'shown in invitations',
    createArgumentParser(userNameSchema, `1 to ${limits.userNameLength} characters`),
  )
  .action(async (name: string) => {
    const { id } = await runTransaction((transaction) =>
      transaction
        .insertInto('cooperatives')
        .values({ name })
        .returning('id')
        .executeTakeFirstOrThrow(),
    );
    console.log(id);
  });

program
  .command('list-cooperatives')
  .description('print the id and name of each cooperative')
  .action(async () => {
    const cooperatives = await runTransaction((transaction) =>
      transaction.selectFrom('cooperatives').select(['id', 'name']).orderBy('name').execute(),
    );
    for (const { id, name } of cooperatives) console.log(`${id}  ${name}`);
  });

program
  .command('invite-admin')
  .description("invite a cooperative's admin")
  .argument('<cooperative-id>', 'from list-cooperatives', createArgumentParser(idSchema, 'a UUID'))
  .argument('<contact>', 'an e-mail address or an international phone number')
  .addOption(languageOption)
  .action(sendInvite);

program
  .command('remove-admin <contact>')
  .description('take an admin out of their cooperative')
  .action(async (input: string) => {
    const { address } = parseContact(input);
    await runTransaction((transaction) => removeAdmin(transaction, address));
    console.log(`${address} is no longer an admin.`);
  });

program
  .command('invite-expert <contact>')
  .description('invite a member of the expert panel')
  .addOption(languageOption)
  .action((contact: string, options: InviteOptions) => sendInvite(null, contact, options));

program
  .command('remove-expert <contact>')
  .description('take an expert off the panel')
  .action(async (input: string) => {
    const { address } = parseContact(input);
    await runTransaction((transaction) => removeExpert(transaction, address));
    console.log(`${address} is no longer on the expert panel.`);
  });

program
  .command('change-contact <old-contact> <new-contact>')
  .description('move an account to a new contact and revoke its tokens')
  .action(async (oldInput: string, newInput: string) => {
    const oldContact = parseContact(oldInput).address;
    const newContact = parseReachableContact(newInput);
    await runTransaction((transaction) => changeContact(transaction, oldContact, newContact));
    console.log(`The account now signs in with ${newContact}.`);
  });

await program.parseAsync().catch((error: unknown) => program.error(describeError(error)));
