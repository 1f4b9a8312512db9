// Hermes has neither crypto.getRandomValues, for uuid, nor Intl.PluralRules, for i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';
