export type PolarErrorKind =
    | 'tooLarge' | 'tooManyPoints' | 'notText' | 'noTable' | 'noSpeeds' | 'noHeader' | 'notKnots'
    | 'notNumber' | 'cellCount' | 'unknownRow' | 'unpairedRow' | 'unpairedCell'
    | 'windSpeed' | 'angle' | 'boatSpeed' | 'duplicate';

export interface PolarErrorDetails {
    /** From 1. Absent if the error concerns the whole text. */
    lineNumber?: number;
    value?: string | number;
    expectedCount?: number;
}

/** The reason that a text is not accepted as a polar. */
export default class PolarError extends Error {
    readonly kind: PolarErrorKind;
    readonly details: PolarErrorDetails;

    constructor(kind: PolarErrorKind, details: PolarErrorDetails = {}) {
        super(`Invalid polar: ${kind} ${JSON.stringify(details)}`);
        this.kind = kind;
        this.details = details;
    }
}
