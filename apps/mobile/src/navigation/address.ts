import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

/** A phone app takes no links. */
export const ADDRESS_RULES: LinkingOptions<ParamListBase> = { prefixes: [], enabled: false };
