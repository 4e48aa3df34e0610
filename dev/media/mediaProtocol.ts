export const MEDIA_PATH = '/media/';

/** The status of a refusal whose text is written for the member. */
export const REFUSED = 422;
