// For the phone's entry alone, since it loads native libraries. The rest of the
// app imports only the types in ./services.
export {createPhoneServices} from './phoneServices';
