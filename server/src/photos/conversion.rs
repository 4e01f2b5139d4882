//! Converts an uploaded image to the stored form: an upright JPEG without metadata.

use std::io::Cursor;

use anyhow::{Result, ensure};
use image::codecs::jpeg::JpegEncoder;
use image::imageops::FilterType;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, Limits};

const MAX_OUTPUT_SIDE: u32 = 512;
const JPEG_QUALITY: u8 = 85;
const MAX_INPUT_SIDE: u32 = 16_384;
const MAX_INPUT_PIXELS: u64 = 25_000_000;
/// `MAX_INPUT_PIXELS` as 8-bit RGBA.
const MAX_DECODED_BYTES: u64 = MAX_INPUT_PIXELS * 4;

/// CPU-bound. An error describes what is wrong with `content`.
pub fn convert_to_jpeg(content: &[u8]) -> Result<Vec<u8>> {
    let mut decoder = create_decoder(content)?;
    let orientation = decoder.orientation()?;
    let mut image = flatten_on_white(DynamicImage::from_decoder(decoder)?);
    if image.width().max(image.height()) > MAX_OUTPUT_SIDE {
        image = image.resize(MAX_OUTPUT_SIDE, MAX_OUTPUT_SIDE, FilterType::CatmullRom);
    }
    image.apply_orientation(orientation);

    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&image.into_rgb8())?;
    Ok(jpeg)
}

/// Reads only the header, so an oversized image is refused before its pixels are allocated.
fn create_decoder(content: &[u8]) -> Result<impl ImageDecoder> {
    let format = image::guess_format(content)?;
    ensure!(
        format != ImageFormat::Jpeg || has_end_marker(content),
        "the JPEG is truncated"
    );

    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(content), format);
    reader.limits(limits);
    let decoder = reader.into_decoder()?;

    let (width, height) = decoder.dimensions();
    ensure!(
        width.max(height) <= MAX_INPUT_SIDE
            && u64::from(width) * u64::from(height) <= MAX_INPUT_PIXELS
            && decoder.total_bytes() <= MAX_DECODED_BYTES,
        "the image is {width} x {height}, expected at most {MAX_INPUT_SIDE} pixels a side, \
         {MAX_INPUT_PIXELS} pixels and {MAX_DECODED_BYTES} decoded bytes"
    );
    Ok(decoder)
}

/// The JPEG decoder fills missing scan data with grey and reports no error, so this checks for
/// the end-of-image marker. It skips the header segments, where a thumbnail has its own marker.
fn has_end_marker(jpeg: &[u8]) -> bool {
    const START_OF_SCAN: u8 = 0xDA;
    const END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];
    let mut remaining = jpeg;
    loop {
        let skipped_length = match remaining {
            [] => return false,
            [0xFF, START_OF_SCAN, scan @ ..] => {
                return scan.windows(2).any(|pair| pair == END_OF_IMAGE);
            }
            // The markers of segments that state their length.
            [0xFF, 0xC0..=0xCF | 0xDB..=0xFE, high, low, ..] => {
                2 + usize::from(u16::from_be_bytes([*high, *low]))
            }
            _ => 1,
        };
        remaining = remaining.get(skipped_length..).unwrap_or_default();
    }
}

/// JPEG has no alpha channel, and transparent pixels are usually stored as black.
fn flatten_on_white(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image;
    }
    let mut image = image.into_rgba8();
    for pixel in image.pixels_mut() {
        let alpha = u16::from(pixel[3]);
        for channel in &mut pixel.0[..3] {
            *channel = (255 - (255 - u16::from(*channel)) * alpha / 255) as u8;
        }
        pixel[3] = u8::MAX;
    }
    image.into()
}
