export const INVITE_CODES_FILE = "invite-codes.csv";
