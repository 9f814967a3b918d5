import { findPhotoDate } from './findPhotoDate';

const JUNE_7_EPOCH_MS = new Date(2021, 5, 7, 12).getTime();

function findDate(fileName, exif = {}) {
  return findPhotoDate({ fileName, exif }, '2025-06-15');
}

describe('an EXIF date', () => {
  test.each([
    '2021:06:07 23:59:59',
    '2021:06:07',
    '2021:6:7 9:05:00',
    '2021:06:07:10:15:30',
    ' 2021:06:07 10:15:30\0',
    '2021-06-07T23:15:30-07:00',
    '2021/06/07 10:15',
    '2021.06.07 10.15.30',
    '20210607T101530',
    'Mon Jun  7 10:15:30 2021',
    'Mon, 07 Jun 2021 10:15:30 GMT',
    '2021年6月7日',
  ])('is read from %p', (dateTimeOriginal) => {
    expect(findDate(null, { dateTimeOriginal })).toBe('2021-06-07');
  });

  test.each([
    '',
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '2023:02:29 10:00:00',
    '06/07/2021 10:15',
    '2025:06:16 10:00:00',
  ])('is ignored when it is invalid, ambiguous or in the future: %p', (dateTimeOriginal) => {
    expect(findDate(null, { dateTimeOriginal })).toBeNull();
  });

  test.each([
    '1904:01:01 01:00:00',
    '1969:12:31 16:00:00',
    '1970:01:19 18:51:01',
    '1980:01:01 12:00:00',
    '1980:01:06 00:00:12',
    '2000:01:01 08:30:00',
    '2000:01:04 03:12:00',
    '2001:01:01 01:00:00',
    '2002:12:08 12:00:00',
    '2015:01:01 00:02:41',
  ])('is ignored when the clock was reset: %p', (dateTimeOriginal) => {
    expect(findDate(null, { dateTimeOriginal })).toBeNull();
  });

  test.each([
    ['2024:01:01 10:30:00', '2024-01-01'],
    ['2000:06:07 10:30:00', '2000-06-07'],
    ['1987:05:02 12:00:00', '1987-05-02'],
  ])('of %s is not a reset clock', (dateTimeOriginal, expected) => {
    expect(findDate(null, { dateTimeOriginal })).toBe(expected);
  });
});

describe('a file name', () => {
  test.each([
    'IMG-20210607-WA0003.jpg',
    'WhatsApp Image 2021-06-07 at 10.15.30 (1).jpeg',
    '00000012-PHOTO-2021-06-07-10-11-12.jpg',
    'signal-2021-06-07-101530.jpg',
    'photo_1_2021-06-07_10-15-30.jpg',
    'KakaoTalk_20210607_101530123.jpg',
    'IMG_20210607_101530.jpg',
    'IMG20210607101530.jpg',
    'PXL_20210607_101530123.MP.jpg',
    'DSC_0001_BURST20210607101530123.JPG',
    '20210607_101530.heic',
    'Screenshot_20210607-101530_Gallery.png',
    'Scan 2021. 6. 7..jpg',
    '202106071015_0001.jpg',
    '2021_06_07 10_15 Office Lens.jpg',
    'Adobe Scan Jun 7, 2021_1.jpg',
    'Scan 7 June 2021 at 10.15.jpg',
    'Scan 2021-Jun-07.jpg',
    `FB_IMG_${JUNE_7_EPOCH_MS}.jpg`,
    `mmexport${JUNE_7_EPOCH_MS}.jpg`,
  ])('gives its day: %s', (fileName) => {
    expect(findDate(fileName)).toBe('2021-06-07');
  });

  test.each([
    'CamScanner 06-25-2021 10.15_1.jpg',
    'Foto 25.06.2021.jpg',
    '25_06_2021_10_11_12.jpg',
  ])('with the year last gives the only possible day: %s', (fileName) => {
    expect(findDate(fileName)).toBe('2021-06-25');
  });

  test.each([
    'CamScanner 06-07-2021 10.15_1.jpg',
    '07_06_2021_10_11_12.jpg',
    'Scan 21-06-07.jpg',
    '2019-03-04 scanned 2021-06-07.jpg',
    'June 2021.jpg',
    'Maya 5 2021.jpg',
    'IMG_2021.JPG',
    'IMG_2021-1-2.JPG',
    'IMG_20211307_101530.jpg',
    'IMG_20000101_093000.jpg',
    '20210607-9C1D-4E2F-8A3B-5C6D7E8F9A0B.jpeg',
    'a20210607f3c9be41d07aa5c6e8b7d21.jpg',
    '20210607_10158123456789012_123456789_n.jpg',
    'received_202106071015301.jpeg',
    'Snapchat-1623061234.jpg',
    '9920210607.jpg',
  ])('gives no day: %s', (fileName) => {
    expect(findDate(fileName)).toBeNull();
  });
});

test.each([
  ['DateTimeOriginal', '2018:05:05', '2019:05:05', 'IMG_20200505.jpg', '2018-05-05'],
  ['DateTimeDigitized', '1980:01:01', '2019:05:05', 'IMG_20200505.jpg', '2019-05-05'],
  ['the file name', '2099:05:05', undefined, 'IMG_20200505.jpg', '2020-05-05'],
  ['DateTime', undefined, undefined, 'Scan.jpg', '2021-05-05'],
])(
  'uses %s when no better source is plausible',
  (_name, dateTimeOriginal, dateTimeDigitized, fileName, expected) => {
    const exif = { dateTimeOriginal, dateTimeDigitized, dateTime: '2021:05:05' };

    expect(findDate(fileName, exif)).toBe(expected);
  },
);
