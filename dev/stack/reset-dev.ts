// Replaces the development database and its uploaded files with new demo data.
import { runDatabaseCommand } from './processes';
import { getDevStack } from './stack';

runDatabaseCommand(getDevStack(), '--recreate');
