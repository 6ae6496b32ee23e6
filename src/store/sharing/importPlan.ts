import { isUserChannel } from '@/channels/catalogue';
import type { ChannelNote, KnownChannel } from '../channels';
import type { PageDraft, PageSnapshot } from '../pages/types';
import type { SharedChannel } from './codec';

export interface PagePlan {
    additions: PageDraft[];
    /** Changed pages, each with the id and index of this phone's page of the same name. */
    replacements: PageSnapshot[];
}

function removeFirst<Item>(items: Item[], isMatch: (item: Item) => boolean): Item | undefined {
    const index = items.findIndex(isMatch);
    return index < 0 ? undefined : items.splice(index, 1)[0];
}

function haveSameName(first: PageDraft, second: PageDraft): boolean {
    return first.name.toLowerCase() === second.name.toLowerCase();
}

export function planPages(incoming: PageDraft[], ownPages: PageSnapshot[]): PagePlan {
    const unmatched = ownPages.map((page) => ({ page, json: JSON.stringify(page.draft) }));
    const changed = incoming.filter((draft) => {
        const json = JSON.stringify(draft);
        return !removeFirst(unmatched, (own) => own.json === json);
    });

    const plan: PagePlan = { additions: [], replacements: [] };
    for (const draft of changed) {
        const namesake = removeFirst(unmatched, ({ page }) => haveSameName(page.draft, draft));
        if (namesake) plan.replacements.push({ ...namesake.page, draft });
        else plan.additions.push(draft);
    }
    return plan;
}

/** What to take of a shared channel. A channel that this phone knows otherwise is left alone. */
export function planChannel(shared: SharedChannel, own?: KnownChannel): ChannelNote | null {
    const { id, name, sentName, unit } = shared;
    if (own?.name || own?.unit) return null;
    if (own?.sentName && own.sentName !== (sentName || name)) return null;

    const takesNames = isUserChannel(id) && !own?.sentName && (name !== '' || sentName !== '');
    if (takesNames) return shared;
    return unit === '' ? null : { id, unit };
}
