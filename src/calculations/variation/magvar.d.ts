declare module 'magvar' {
    /** Degrees east, from the World Magnetic Model at the current date. */
    export function magvar(latitude: number, longitude: number): number;
}
