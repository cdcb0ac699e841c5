import { loadFamilies, selectFamilies } from '../catalogue/families.ts';
import { checkCatalogue } from '../checks/catalogueChecks.ts';

const families = await loadFamilies();
const selected = selectFamilies(families, process.argv.slice(2));
const failures = checkCatalogue(selected, families);
const exerciseCount = selected.flatMap(({ entries }) => entries).length;
console.log([...failures, `${exerciseCount} exercises, ${failures.length} failures`].join('\n'));
process.exitCode = failures.length > 0 ? 1 : 0;
