/** Whether two flat records hold the same values. */
export default function sameFields<Fields extends object>(first: Fields | null, second: Fields | null): boolean {
    if (!first || !second) return first === second;
    const keys = Object.keys(first) as (keyof Fields)[];
    return keys.length === Object.keys(second).length && keys.every((key) => first[key] === second[key]);
}
