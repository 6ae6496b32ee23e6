import { showToast } from '@/components/Toasts';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectPageCount } from '@/store/pages/selectors';
import { draftFromTemplate, type TemplateName } from '@/store/pages/templates';
import { MAX_PAGES } from '@/store/pages/types';
import useAddPages from './useAddPages';

/** Returns a function that adds a page for each template, and reports whether there was room. */
export default function useAddTemplates(): (templates: readonly TemplateName[]) => boolean {
    const addPages = useAddPages();
    const pageCount = useAppSelector(selectPageCount);
    const getName = (template: TemplateName): string => (
        template === 'blank' ? t('page-numbered', { number: pageCount + 1 }) : t(`template-${template}`)
    );

    return (templates) => {
        if (pageCount + templates.length > MAX_PAGES) {
            showToast('error', t('pages-full', { max: MAX_PAGES }));
            return false;
        }
        addPages(templates.map((template) => draftFromTemplate(template, getName(template))));
        return true;
    };
}
