import { compareBooks } from '@wingcall/rules/scripts/carry/compareBooks.js';

export default ({ before, after }) => compareBooks(before, after);
