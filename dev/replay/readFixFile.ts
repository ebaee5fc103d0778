import {parse, type Info} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';
import type {Fix} from '../../models/position';
import {SECOND_MS} from '../../utils/time';
import {UsageError} from '../stack/runScript';

const DELIMITERS = [',', ';', '\t', '|'];
const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['lng', 'lon'],
]);
const DEFAULT_ACCURACY_M = 5;
const MAX_MAGNITUDES: Record<string, number> = {lat: 90, lon: 180};

export interface FixRow {
  fix: Fix;
  /** Empty if the file has no `expected_label` column. */
  expectedLabel: string;
}

interface FixFileOptions {
  /** Refuses a row without `time_s`. By default, rows are 1 s apart. */
  isTimeRequired?: boolean;
}

interface CsvRow {
  record: string[];
  info: Info;
}

/** `Speed MPS` and `speed_mps` name the same column. */
function foldColumnName(name: string): string {
  const foldedName = name.toLowerCase().replace(/[^a-z]/g, '');
  return COLUMN_ALIASES.get(foldedName) ?? foldedName;
}

function isHeader({record}: CsvRow): boolean {
  const names = record.map(foldColumnName);
  return names.includes('lat') && names.includes('lon');
}

/** The header and the rows after it. */
function parseTable(content: Buffer): CsvRow[] {
  for (const delimiter of DELIMITERS) {
    const rows = parse(content, {
      bom: true,
      delimiter,
      info: true,
      ltrim: delimiter !== '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as unknown as CsvRow[];
    const headerIndex = rows.findIndex(isHeader);
    if (headerIndex >= 0) {
      return rows.slice(headerIndex);
    }
  }
  throw new Error('no header row with the columns lat and lon');
}

function convertRow(
  columnNames: string[],
  {record, info}: CsvRow,
  defaultTimeS: number | null,
): FixRow {
  const getText = (name: string): string =>
    record[columnNames.indexOf(foldColumnName(name))]?.trim() ?? '';
  const getNumber = (name: string): number => {
    const text = getText(name);
    const value = Number(text.replace(',', '.') || NaN);
    const isInRange =
      Math.abs(value) <= (MAX_MAGNITUDES[name] ?? Number.MAX_VALUE);
    // GPS loggers write NaN for a failed measurement.
    if (!isInRange && text.toLowerCase() !== 'nan') {
      throw new Error(`line ${info.lines}: invalid ${name} "${text}"`);
    }
    return value;
  };
  const findNumber = (name: string): number | null =>
    getText(name) ? getNumber(name) : null;
  const findMeasurement = (name: string): number | null =>
    Number.isNaN(findNumber(name)) ? null : findNumber(name);

  const timeS = findNumber('time_s') ?? defaultTimeS;
  if (timeS === null) {
    throw new Error(`line ${info.lines}: missing time_s, the time in seconds`);
  }
  return {
    fix: {
      lat: getNumber('lat'),
      lon: getNumber('lon'),
      accuracyM: findNumber('accuracy_m') ?? DEFAULT_ACCURACY_M,
      speedMps: findMeasurement('speed_mps'),
      headingDeg: findMeasurement('heading_deg'),
      recordedAt: timeS * SECOND_MS,
    },
    expectedLabel: getText('expected_label'),
  };
}

export function parseFixRows(
  content: Buffer,
  {isTimeRequired}: FixFileOptions = {},
): FixRow[] {
  const [header, ...rows] = parseTable(content);
  const columnNames = header.record.map(foldColumnName);
  return rows
    .filter(row => !isHeader(row))
    .map((row, index) =>
      convertRow(columnNames, row, isTimeRequired ? null : index),
    );
}

export function readFixFile(
  filePath: string,
  options?: FixFileOptions,
): FixRow[] {
  try {
    return parseFixRows(readFileSync(filePath), options);
  } catch (error) {
    throw new UsageError(`${filePath}: ${(error as Error).message}`);
  }
}
