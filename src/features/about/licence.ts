/** One entry of licences.json, which `npm run licences` writes. */
export interface Licence {
  /** The SPDX expression. Several entries have the same one where their wording differs. */
  id: string;
  /** Without the copyright lines, and with one line per paragraph. */
  text: string;
  packages: { name: string; notices: string[] }[];
}
