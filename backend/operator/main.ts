import { program } from 'commander';
import { ZodError } from 'zod/v3';

// Imported late, because the Admin SDK reads its project as it loads.
function acts() {
  const { project } = program.opts<{ project: string }>();
  process.env.GCLOUD_PROJECT = project;
  process.env.GOOGLE_CLOUD_PROJECT = project;
  if (project.startsWith('demo-')) {
    process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
    process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  return import('./acts');
}

program
  .name('npm run operator --')
  .requiredOption(
    '--project <id>',
    'the Firebase project; a demo- project means the emulators',
  );

program
  .command('codes <count>')
  .description('make invite codes that belong to nobody')
  .action(async (count: string) => {
    console.log((await (await acts()).makeCodes(Number(count))).join('\n'));
  });

for (const [name, role] of [
  ['appoint', 'moderator'],
  ['unappoint', 'member'],
] as const) {
  program
    .command(`${name} <handle-or-email>`)
    .description(`give someone the role of ${role}`)
    .action(async (who: string) => {
      await (await acts()).setRole(who, role);
      console.log(`${who} is now a ${role}.`);
    });
}

program
  .command('cases')
  .description('show the oldest open cases, with their report ids')
  .action(async () => {
    console.dir(await (await acts()).openCases(), { depth: null });
  });

program
  .command('settle <report-id> <dismiss|remove|suspend> [reason]')
  .description('decide a case, such as one about the only moderator')
  .action(async (reportId: string, action: string, reason?: string) => {
    await (await acts()).settle(reportId, action, reason);
    console.log('The case is closed.');
  });

program
  .command('erase <handle-or-email>')
  .description('delete an account for good, at its owner’s request')
  .action(async (who: string) => {
    await (await acts()).erase(who);
    console.log('The account is being erased.');
  });

await program
  .parseAsync()
  .catch((error: Error) =>
    program.error(
      error instanceof ZodError
        ? error.issues.map(({ message }) => message).join('\n')
        : error.message,
    ),
  );
