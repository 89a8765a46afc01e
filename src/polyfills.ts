// The standard APIs that Hermes lacks and that uuid, i18next and jschardet call.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {TextDecoder} from '@exodus/bytes/encoding.js';

if (!('TextDecoder' in globalThis)) Object.assign(globalThis, {TextDecoder});
