use image::{DynamicImage, GrayImage, ImageFormat, Rgb, RgbImage, RgbaImage};
use reqwest::Method;
use reqwest::multipart::Form;

use crate::support::client::{Response, send_request};
use crate::support::photos::{BLUE, RED, build_jpeg, draw_image, encode_image};
use crate::support::server::TestServer;

const PHOTO_PATH: &str = "/v1/account/photo";
const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;
/// EXIF with one entry: orientation 6, which is "rotate 90° clockwise".
const ROTATION_EXIF: &[u8] =
    b"Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

async fn try_upload(content: Vec<u8>) -> Response {
    let server = TestServer::start().await;
    server
        .register_account()
        .await
        .upload_photo(PHOTO_PATH, content)
        .await
}

/// Uploads `content` and downloads the stored file.
async fn convert_to_file(content: Vec<u8>) -> Vec<u8> {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    let body = account
        .upload_photo(PHOTO_PATH, content)
        .await
        .expect_success();
    account.get(body["photoUrl"].as_str().unwrap()).await.bytes
}

async fn convert_to_image(content: Vec<u8>) -> RgbImage {
    let file = convert_to_file(content).await;
    image::load_from_memory_with_format(&file, ImageFormat::Jpeg)
        .unwrap()
        .into_rgb8()
}

fn insert_metadata(mut jpeg: Vec<u8>, metadata: &[u8]) -> Vec<u8> {
    let length = u16::try_from(metadata.len() + 2).unwrap().to_be_bytes();
    jpeg.splice(2..2, [&[0xFF, 0xE1], &length, metadata].concat());
    jpeg
}

#[track_caller]
fn assert_color(actual: &Rgb<u8>, expected: Rgb<u8>) {
    let is_close = (0..3).all(|index| actual[index].abs_diff(expected[index]) < 16);
    assert!(is_close, "color is {actual:?}, expected {expected:?}");
}

#[tokio::test]
async fn large_photo_is_reduced_to_512_pixels() {
    assert_eq!(
        convert_to_image(build_jpeg(1024, 768)).await.dimensions(),
        (512, 384)
    );
}

#[tokio::test]
async fn tiny_photo_is_not_enlarged() {
    assert_eq!(
        convert_to_image(build_jpeg(1, 1)).await.dimensions(),
        (1, 1)
    );
}

#[tokio::test]
async fn very_wide_photo_keeps_one_row() {
    assert_eq!(
        convert_to_image(build_jpeg(12_000, 4)).await.dimensions(),
        (512, 1)
    );
}

#[tokio::test]
async fn content_decides_the_type() {
    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let image = convert_to_image(encode_image(&draw_image(64, 32), format)).await;
        assert_color(image.get_pixel(8, 8), RED);
    }
}

#[tokio::test]
async fn exif_orientation_is_applied() {
    let image = convert_to_image(insert_metadata(build_jpeg(64, 32), ROTATION_EXIF)).await;
    assert_eq!(image.dimensions(), (32, 64));
    assert_color(image.get_pixel(16, 8), RED);
    assert_color(image.get_pixel(16, 56), BLUE);
}

#[tokio::test]
async fn metadata_is_stripped() {
    let metadata = [ROTATION_EXIF, b"10.7769N 106.7009E"].concat();
    let file = convert_to_file(insert_metadata(build_jpeg(64, 32), &metadata)).await;
    let text = String::from_utf8_lossy(&file);
    assert!(!text.contains("Exif") && !text.contains("106.7009E"));
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let png = encode_image(&RgbaImage::new(16, 16).into(), ImageFormat::Png);
    assert_color(
        convert_to_image(png).await.get_pixel(8, 8),
        Rgb([255, 255, 255]),
    );
}

#[tokio::test]
async fn sixteen_bit_png_is_converted() {
    let image = DynamicImage::from(draw_image(64, 32).into_rgba16());
    let converted = convert_to_image(encode_image(&image, ImageFormat::Png)).await;
    assert_color(converted.get_pixel(56, 8), BLUE);
}

#[tokio::test]
async fn truncated_photo_is_refused() {
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let mut content = encode_image(&draw_image(400, 400), format);
        content.truncate(content.len() * 3 / 4);
        try_upload(content).await.assert_error(400, "photo_invalid");
    }
}

#[tokio::test]
async fn truncated_jpeg_with_a_complete_thumbnail_is_refused() {
    let mut jpeg = build_jpeg(400, 400);
    jpeg.truncate(jpeg.len() * 3 / 4);
    let metadata = [ROTATION_EXIF, &build_jpeg(8, 8)].concat();
    try_upload(insert_metadata(jpeg, &metadata))
        .await
        .assert_error(400, "photo_invalid");
}

#[tokio::test]
async fn file_that_is_not_an_image_is_refused() {
    for content in ["", "<svg xmlns='http://www.w3.org/2000/svg'/>"] {
        try_upload(content.into())
            .await
            .assert_error(400, "photo_invalid");
    }
}

#[tokio::test]
async fn small_file_with_too_many_pixels_is_refused() {
    let png = encode_image(&GrayImage::new(5001, 5000).into(), ImageFormat::Png);
    let response = try_upload(png).await;
    response.assert_error(400, "photo_invalid");
    assert!(response.get_text().contains("5001 x 5000"));
}

#[tokio::test]
async fn photo_of_exactly_five_megabytes_is_accepted() {
    let mut jpeg = build_jpeg(8, 8);
    jpeg.resize(MAX_PHOTO_BYTES, 0);
    assert_eq!(try_upload(jpeg).await.status, 200);
}

#[tokio::test]
async fn photo_over_five_megabytes_is_refused() {
    for excess_length in [1, 70_000] {
        let mut jpeg = build_jpeg(8, 8);
        jpeg.resize(MAX_PHOTO_BYTES + excess_length, 0);
        try_upload(jpeg).await.assert_error(413, "photo_too_large");
    }
}

#[tokio::test]
async fn form_without_a_photo_names_the_field() {
    let server = TestServer::start().await;
    let request = server
        .register_account()
        .await
        .build_request(Method::PUT, PHOTO_PATH);
    let response = send_request(request.multipart(Form::new().text("image", "x"))).await;
    response.assert_error(400, "invalid_request");
    assert_eq!(response.body["field"], "photo");
}
