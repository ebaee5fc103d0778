import type {i18n as Translator} from 'i18next';
import {isKnownKind} from '../models/registryObject';

/** A free-text kind is its own name. */
export function getKindName(translator: Translator, kind: string): string {
  return isKnownKind(kind) ? translator.t(`registry.kinds.${kind}`) : kind;
}
