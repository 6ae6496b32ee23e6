import type { Rule } from './rules';

/** Parses the numeric fields of a form that is saved as a whole, and collects their errors. */
export default class FormParser<FieldName extends string> {
    readonly errors: Partial<Record<FieldName, string>> = {};

    private readonly texts: Partial<Record<FieldName, string>>;

    constructor(texts: Partial<Record<FieldName, string>>) {
        this.texts = texts;
    }

    /** NaN if the field's text is invalid. */
    parseField(name: FieldName, rule: Rule<number>): number {
        const result = rule.parse(this.texts[name] ?? '');
        if ('value' in result) return result.value;
        this.errors[name] = result.error;
        return NaN;
    }

    hasErrors(): boolean {
        return Object.keys(this.errors).length > 0;
    }
}
