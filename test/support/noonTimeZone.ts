/** The UTC offset, in hours, at which local time is about noon, so that no run crosses midnight. */
export const NOON_OFFSET_HOURS = 12 - new Date().getUTCHours();

export const NOON_TIME_ZONE = `Etc/GMT${NOON_OFFSET_HOURS > 0 ? '-' : '+'}${Math.abs(NOON_OFFSET_HOURS)}`;
