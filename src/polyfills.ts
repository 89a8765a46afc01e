// The standard APIs that Hermes lacks and that uuid and i18next call.
import 'react-native-get-random-values';
import 'intl-pluralrules';
