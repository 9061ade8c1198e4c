import type {Schema} from './columns';

export async function up(_db: Schema): Promise<void> {}
