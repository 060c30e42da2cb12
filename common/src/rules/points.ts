export const CHECK_IN_POINTS = 10;
export const WORKOUT_POINTS = 20;
export const WEEK_POINTS = 50;
/** Different days with a scoring workout, Monday to Sunday, that complete a week. */
export const WORKOUTS_PER_WEEK = 3;
export const MAX_CHALLENGE_BONUS = 1000;
export const MEDALS_PER_MONTH = 3;

/** The gym's time of day, on the 1st, at which the month before closes. */
export const MONTH_CLOSE_TIME = "12:00";
