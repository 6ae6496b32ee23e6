/** The channels that the app itself reasons about. The ids are Expedition's. */
export const BSP = 1;
export const AWA = 2;
export const AWS = 3;
export const TWA = 4;
export const TWS = 5;
export const TWD = 6;
export const COURSE = 9;
export const LEEWAY = 10;
export const SET = 11;
export const DRIFT = 12;
export const HDG = 13;
export const AIR_TEMP = 14;
export const SEA_TEMP = 15;
export const BARO = 16;
export const DEPTH = 17;
export const HEEL = 18;
export const TRIM = 19;
export const RUDDER = 20;
export const VMG = 31;
export const ROT = 32;
export const DIST_ON_STBD = 33;
export const TIME_ON_STBD = 34;
export const DIST_ON_PORT = 36;
export const TIME_ON_PORT = 37;
export const LAT = 48;
export const LON = 49;
export const COG = 50;
export const SOG = 51;
export const TARG_VMG = 55;
export const POLAR_BSP = 57;
export const POLAR_PERCENT = 58;
export const VMG_PERCENT = 66;
export const OPP_TRACK = 79;
export const XTE = 91;
export const VMC = 92;
export const MAG_VAR = 93;
export const LAY_DIST = 96;
export const LAY_TIME = 97;
export const MARK_RANGE = 105;
export const MARK_BRG = 106;
export const LINE_BIAS = 128;
export const LOG_BSP = 140;
export const GPS_TIME = 146;
export const TIME_TO_GUN = 204;
export const TIME_TO_BURN = 206;
export const BELOW_LINE = 207;
export const TARG_TWA = 237;
export const TARG_BSP = 238;
export const TARG_BSP_PERCENT = 261;
export const TRIP_LOG = 275;

// Channels that Expedition lacks. An id on the wire has at most nine digits.
export const SHIFT = 1_000_000_000;

/** Open to everyone, in the order of the first page. */
export const FREE_CHANNELS: readonly number[] = [TWS, TWD, HDG, BSP];
