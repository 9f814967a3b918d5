/** IANA ids by UTC offset. The sign in an Etc/GMT id is the opposite of the offset's. */
export const TIME_ZONE_IDS = { 'UTC−8': 'Etc/GMT+8', 'UTC+13': 'Etc/GMT-13' };
