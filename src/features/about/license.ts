/** One entry of licenses.json, which `npm run licenses` writes. */
export interface License {
  /** The SPDX expression. Several entries have the same one where their wording differs. */
  id: string;
  /** Without the copyright lines, and with one line per paragraph. */
  text: string;
  packages: { name: string; notices: string[] }[];
}
