// The standard APIs that Hermes lacks and that the app's libraries call.
import 'react-native-get-random-values';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
