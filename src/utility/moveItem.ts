/** A copy of the list with one item in another place. */
export default function moveItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
    const moved = [...items];
    moved.splice(to, 0, ...moved.splice(from, 1));
    return moved;
}
