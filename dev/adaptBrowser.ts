import { TextInput } from 'react-native';

const MAX_CLICK_TRAVEL_PX = 12;

/** Unlike a finger, a mouse that ends a swipe also clicks what is under it. */
function suppressClicksAfterDrag(): void {
    let startX = 0;
    window.addEventListener('mousedown', ({ clientX }) => {
        startX = clientX;
    }, true);
    window.addEventListener('click', (event) => {
        const isFromPointer = event.detail > 0;
        if (isFromPointer && Math.abs(event.clientX - startX) > MAX_CLICK_TRAVEL_PX) event.stopPropagation();
    }, true);
}

/** Removes the differences between a browser and a phone that the app would otherwise notice. */
export default function adaptBrowser(): void {
    suppressClicksAfterDrag();
    // React Navigation would replace the tab's title with each route's name.
    const { title } = document;
    Object.defineProperty(document, 'title', { get: () => title, set() {} });
    // The bottom sheet asks for this by a name that react-native-web does not have.
    Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
}
