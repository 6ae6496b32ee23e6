import { NativeModules } from 'react-native';

/** The Kotlin side of @react-native-documents/picker. The library's JavaScript runs over it. */
export const documentPicker = { pick: jest.fn() };

NativeModules.RNDocumentPicker = documentPicker;
