// @types/subset-font lacks these options.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string | null,
    options: { keepAllGlyphs?: boolean; dropTables?: string[] },
  ): Promise<Buffer>;
}
