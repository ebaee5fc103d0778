"""How an object is drawn, as in the app."""

DEFAULT_ICON = "mdiCubeOutline"
ICONS_BY_KIND = {
    "guardrail": "mdiFence",
    "shelter": "mdiBusStopCovered",
    "bridge": "mdiBridge",
    "wall": "mdiWall",
    "tunnel": "mdiTunnel",
    "culvert": "mdiPipe",
    "ditch": "mdiWaves",
    "manhole": "mdiCircleDouble",
    "lighting_point": "mdiLightbulbOn",
    "sign_point": "mdiSignDirection",
    "sign_plate": "mdiSignYield",
}


def get_kind_icon(kind: str) -> str:
    return ICONS_BY_KIND.get(kind, DEFAULT_ICON)
