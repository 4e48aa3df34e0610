export const TEST_PASSWORD = 'porchlight';

export const testEmail = (handle: string) => `${handle}@porchlight.test`;

export const testLogins = [
  { name: 'Yasmin Okafor', email: testEmail('yasmin'), note: 'a daily member' },
  { name: 'Tom Reyes', email: testEmail('tom'), note: 'her neighbour' },
  { name: 'Mina Park', email: testEmail('mina'), note: 'the moderator' },
  {
    name: 'Noor Haddad',
    email: testEmail('noor'),
    note: 'new, follows nobody',
  },
];
