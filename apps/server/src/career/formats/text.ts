import { isAscii, isUtf8 } from 'node:buffer';
import type { SnifferOptions } from 'encoding-sniffer';

/** For `encoding-sniffer`. Text that declares nothing is UTF-8 or Excel's Windows-1252. */
export const sniffing = (bytes: Buffer, declared?: string): SnifferOptions => ({
  transportLayerEncodingLabel: declared,
  defaultEncoding: isUtf8(bytes) && !isAscii(bytes) ? 'utf-8' : 'windows-1252',
  maxBytes: 16_384,
});

export const isPdf = (bytes: Buffer): boolean =>
  bytes.subarray(0, 1024).includes('%PDF-');
