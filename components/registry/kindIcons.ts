import {isKnownKind, type ObjectKind} from '../../models/registryObject';

export const OBJECT_ICON = 'cube-outline';

const ICON_BY_KIND: Record<ObjectKind, string> = {
  guardrail: 'fence',
  shelter: 'bus-stop-covered',
  bridge: 'bridge',
  wall: 'wall',
  tunnel: 'tunnel',
  culvert: 'pipe',
  ditch: 'waves',
  manhole: 'circle-double',
  lighting_point: 'lightbulb-on',
  sign_point: 'sign-direction',
  sign_plate: 'sign-yield',
};

export function getKindIcon(kind: string): string {
  return isKnownKind(kind) ? ICON_BY_KIND[kind] : OBJECT_ICON;
}
