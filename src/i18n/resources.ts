import account from './en/account.json';
import artists from './en/artists.json';
import attachments from './en/attachments.json';
import auth from './en/auth.json';
import bios from './en/bios.json';
import bulkEdit from './en/bulkEdit.json';
import chat from './en/chat.json';
import cleanup from './en/cleanup.json';
import common from './en/common.json';
import companions from './en/companions.json';
import concertDay from './en/concertDay.json';
import concertDetail from './en/concertDetail.json';
import concertForm from './en/concertForm.json';
import csvImport from './en/csvImport.json';
import diary from './en/diary.json';
import diaryExport from './en/diaryExport.json';
import discover from './en/discover.json';
import errors from './en/errors.json';
import extraction from './en/extraction.json';
import festivals from './en/festivals.json';
import home from './en/home.json';
import map from './en/map.json';
import modelConsent from './en/modelConsent.json';
import music from './en/music.json';
import photoImport from './en/photoImport.json';
import places from './en/places.json';
import player from './en/player.json';
import playlists from './en/playlists.json';
import premium from './en/premium.json';
import recentlyDeleted from './en/recentlyDeleted.json';
import reminders from './en/reminders.json';
import search from './en/search.json';
import setlists from './en/setlists.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import songs from './en/songs.json';
import stats from './en/stats.json';
import tours from './en/tours.json';
import venues from './en/venues.json';
import weather from './en/weather.json';
import widgets from './en/widgets.json';
import wishlist from './en/wishlist.json';

/** One namespace for each feature. */
export const englishResources = {
  account,
  artists,
  attachments,
  auth,
  bios,
  bulkEdit,
  chat,
  cleanup,
  common,
  concertDay,
  companions,
  concertDetail,
  concertForm,
  csvImport,
  diary,
  diaryExport,
  discover,
  errors,
  extraction,
  festivals,
  home,
  map,
  modelConsent,
  music,
  photoImport,
  places,
  player,
  playlists,
  premium,
  recentlyDeleted,
  reminders,
  search,
  setlists,
  settings,
  sharing,
  songs,
  stats,
  tours,
  venues,
  weather,
  widgets,
  wishlist,
};
