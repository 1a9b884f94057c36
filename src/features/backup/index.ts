export {DatabaseErrorScreen} from './screens/DatabaseErrorScreen';
