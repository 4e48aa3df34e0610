import { demoFirebaseOptions } from './demoProject';

export type Mail = {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  oobCode: string;
  oobLink: string;
};

/** The mail that the Auth emulator would have sent and that is still unused, newest first. */
export async function unopenedMail(authAddress: string): Promise<Mail[]> {
  const response = await fetch(
    `http://${authAddress}/emulator/v1/projects/${demoFirebaseOptions.projectId}/oobCodes`,
  );
  return (await response.json()).oobCodes.reverse();
}
