"""The limits of one import. The labels in `registry.causes` state the same values."""

MAX_FILE_BYTES = 50 * 10**6
MAX_UNPACKED_BYTES = 500 * 10**6
MAX_ROW_COUNT = 500_000
# The header is expected among this many non-empty rows at the top of a sheet.
HEADER_SEARCH_ROW_COUNT = 100
