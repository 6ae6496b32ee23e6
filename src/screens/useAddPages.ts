import { MAX_NAME_LENGTH } from '@/protocols/expedition/messages';
import { useAppStore } from '@/store';
import { addPages } from '@/store/pages';
import { selectAllPages } from '@/store/pages/selectors';
import type { PageDraft } from '@/store/pages/types';
import { getPageName } from './pageWords';

function getDistinctName(baseName: string, takenNames: ReadonlySet<string>): string {
    let name = baseName;
    for (let number = 2; takenNames.has(name.toLowerCase()); number++) {
        const suffix = ` ${number}`;
        name = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    return name;
}

/** Returns a function that adds pages, and numbers any whose name is taken. */
export default function useAddPages(): (drafts: PageDraft[]) => void {
    const store = useAppStore();

    return (drafts) => {
        const pages = selectAllPages(store.getState());
        const takenNames = new Set(pages.map((page) => getPageName(page).toLowerCase()));
        store.dispatch(addPages(drafts.map((draft) => {
            const name = getDistinctName(getPageName(draft), takenNames);
            takenNames.add(name.toLowerCase());
            return { ...draft, name };
        })));
    };
}
