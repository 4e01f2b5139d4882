use std::io::Cursor;

use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use quanlive_server::photos::storage::delete_unused_photos;
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::client::{Client, Response, send_request};
use super::server::TestServer;

pub const RED: Rgb<u8> = Rgb([255, 0, 0]);
pub const BLUE: Rgb<u8> = Rgb([0, 0, 255]);

/// The left half is red and the right half is blue.
pub fn draw_image(width: u32, height: u32) -> DynamicImage {
    RgbImage::from_fn(width, height, |x, _| if x < width / 2 { RED } else { BLUE }).into()
}

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.write_to(&mut content, format).unwrap();
    content.into_inner()
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(&draw_image(width, height), ImageFormat::Jpeg)
}

impl Client {
    /// Always declares a JPEG, whatever `content` is.
    pub async fn upload_photo(&self, path: &str, content: Vec<u8>) -> Response {
        let part = Part::bytes(content)
            .file_name("photo.jpg")
            .mime_str("image/jpeg")
            .unwrap();
        let request = self.build_request(Method::PUT, path);
        send_request(request.multipart(Form::new().part("photo", part))).await
    }

    /// Uploads a small photo and returns its `photoUrl`.
    pub async fn set_photo(&self, path: &str) -> String {
        let body = self
            .upload_photo(path, build_jpeg(32, 32))
            .await
            .expect_success();
        body["photoUrl"].as_str().unwrap().to_owned()
    }
}

impl TestServer {
    /// The file names in the upload directory after the deletion job has run.
    pub async fn list_retained_photos(&self) -> Vec<String> {
        delete_unused_photos(self.state.clone()).await.unwrap();
        let entries = std::fs::read_dir(&self.state.config.upload_directory).unwrap();
        entries
            .map(|entry| entry.unwrap().file_name().into_string().unwrap())
            .collect()
    }
}
