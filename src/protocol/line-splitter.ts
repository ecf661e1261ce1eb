/**
 * Splits a byte stream into UTF-8 lines. Bytes are decoded per line, so a character that spans two
 * chunks stays intact. A line over `maxByteCount` is discarded without being buffered.
 */
export class LineSplitter {
  private readonly decoder = new TextDecoder();
  private fragments: Uint8Array[] = [];
  private byteCount = 0;

  constructor(
    private readonly terminatorByte: number,
    private readonly maxByteCount: number,
  ) {}

  /** Returns the lines that `chunk` completes, without their terminators. */
  pushChunk(chunk: Uint8Array): string[] {
    const lines: string[] = [];
    let startIndex = 0;
    let endIndex = chunk.indexOf(this.terminatorByte);
    while (endIndex !== -1) {
      const line = this.completeLine(chunk.subarray(startIndex, endIndex));
      if (line !== null) lines.push(line);
      startIndex = endIndex + 1;
      endIndex = chunk.indexOf(this.terminatorByte, startIndex);
    }
    this.bufferFragment(chunk.subarray(startIndex));
    return lines;
  }

  private bufferFragment(fragment: Uint8Array): void {
    this.byteCount += fragment.length;
    if (fragment.length > 0 && this.byteCount <= this.maxByteCount) {
      this.fragments.push(new Uint8Array(fragment));
    }
  }

  private completeLine(lastFragment: Uint8Array): string | null {
    if (this.byteCount === 0) {
      return lastFragment.length > this.maxByteCount ? null : this.decoder.decode(lastFragment);
    }
    this.bufferFragment(lastFragment);
    const { fragments, byteCount } = this;
    this.fragments = [];
    this.byteCount = 0;
    if (byteCount > this.maxByteCount) return null;

    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    for (const fragment of fragments) {
      bytes.set(fragment, offset);
      offset += fragment.length;
    }
    return this.decoder.decode(bytes);
  }
}
