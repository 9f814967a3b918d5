export { ArtistFields } from './components/ArtistFields';
export { ArtistPickerSheet } from './components/ArtistPickerSheet';
export { Avatar } from './components/Avatar';
export { getTypicalBirthday } from './components/BirthdayField';
export { useArtistForm } from './hooks/useArtistForm';
export { useActiveArtist, useArtist, useArtists, useOtherArtists } from './hooks/useArtists';
export { useDiscardConfirmation } from './hooks/useDiscardConfirmation';
export { DEFAULT_AVATAR_REF } from './schema';
export { EditArtistScreen } from './screens/EditArtistScreen';
export { NewArtistScreen } from './screens/NewArtistScreen';
export { createArtist, setActiveArtist, updateArtist } from './services/artistMutations';
export {
  findActiveArtist,
  getArtist,
  getReceivingArtistId,
  listArtists,
} from './services/artistQueries';
export { preserveDrawnAges } from './services/preserveDrawnAges';
