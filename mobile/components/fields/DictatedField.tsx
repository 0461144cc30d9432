export { TextField as DictatedField } from './TextField';
