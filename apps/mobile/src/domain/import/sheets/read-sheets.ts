import { ensureString } from 'ensure-string';
import { parseText } from './parse-text';
import { readWorkbook } from './read-workbook';
import type { SheetsResult } from './sheet';
import './text-decoder-polyfill';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of XLS files and of password-protected XLSX files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
// PDF, RTF, HTML, XML, JSON, vCard and iCalendar.
const OTHER_TEXT_FORMAT = /^\s*(%PDF|\{\\rtf|<[?!]|<html|<table|\{\s*"|\[\s*[{"]|BEGIN:V)/i;
const BINARY_CHARACTERS = /(?!\s)\p{Cc}/gu;
const SAMPLE_LENGTH = 4096;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function isPlainText(sample: string): boolean {
  const binaryCharacterCount = sample.match(BINARY_CHARACTERS)?.length ?? 0;
  return binaryCharacterCount <= sample.length / 50 && !OTHER_TEXT_FORMAT.test(sample);
}

export async function readSheets(fileName: string, bytes: Uint8Array): Promise<SheetsResult> {
  if (bytes.length === 0) return { kind: 'empty' };
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return { kind: 'protectedOrLegacyWorkbook' };
  if (/\.xlsx$/i.test(fileName)) return { kind: 'damagedWorkbook' };

  const text = ensureString(bytes);
  return isPlainText(text.slice(0, SAMPLE_LENGTH)) ? parseText(text) : { kind: 'unsupportedFile' };
}
